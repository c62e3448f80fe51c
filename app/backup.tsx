export { AutomaticBackupScreen as default } from '@/components/backup/AutomaticBackupScreen';
