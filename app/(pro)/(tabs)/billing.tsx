export { MonthScreen as default } from '@/components/billing/month/month-screen';
