export { OwedScreen as default } from '@/components/owed/owed-screen';
