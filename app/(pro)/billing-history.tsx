export { HistoryScreen as default } from '@/components/billing/history-screen';
