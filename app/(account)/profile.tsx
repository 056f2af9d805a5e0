export { ProfileForm as default } from '@/components/settings/profile-form';
