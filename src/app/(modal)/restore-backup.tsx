export { RestoreBackupScreen as default } from '../../features/backup/restore-backup-screen';
