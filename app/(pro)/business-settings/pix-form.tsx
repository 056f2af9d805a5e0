export { PixForm as default } from '@/components/business/pix-form';
