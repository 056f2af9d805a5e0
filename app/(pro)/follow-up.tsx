export { FollowUpScreen as default } from '@/components/messages/follow-up-screen';
