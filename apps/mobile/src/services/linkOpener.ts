export interface LinkOpener {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}
