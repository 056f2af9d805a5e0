export { MySessionsScreen as default } from '@/components/schedule/my-sessions-screen';
