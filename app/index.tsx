export { HomeRedirect as default } from '@/components/shell/home-redirect';
