/** The one folder of the document directory that the app writes to, and that iOS is told not to back up. */
export const APP_FOLDER = 'vastu';

/** Every entry of a backup lies in it, so that a backup is known by its first bytes even when its end is cut off. */
export const BACKUP_FOLDER = 'vastu-backup';
