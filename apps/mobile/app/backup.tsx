export { BackupScreen as default } from "@dabba/app/features/backup/backup-screen";
