export { ReminderSettingsForm as default } from '@/components/messages/reminder-settings-form';
