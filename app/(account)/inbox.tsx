export { InboxScreen as default } from '@/components/messages/inbox-screen';
