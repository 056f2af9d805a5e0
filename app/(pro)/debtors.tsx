export { DebtorsScreen as default } from '@/components/billing/debtors-screen';
