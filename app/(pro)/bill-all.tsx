export { PreviewScreen as default } from '@/components/billing/preview/preview-screen';
