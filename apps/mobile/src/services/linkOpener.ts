export interface LinkOpener {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
