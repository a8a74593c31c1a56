/** The one folder of the document directory that the app writes to, and that iOS is told not to back up. */
export const APP_FOLDER = 'vastu';
