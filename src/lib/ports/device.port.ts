export interface DevicePort {
  /** Resolves to an identifier that is stable for this installation. */
  getId(): Promise<string>;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLocales(): string[];
  /** Returns the IANA time zone name. */
  getTimeZone(): string;
  /** Returns the ISO 4217 code of the device's region, or `null` when the platform has none. */
  getCurrency(): string | null;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Opens the app's page in the system settings. `null` when the platform has no such page. */
  openSettings: (() => Promise<void>) | null;
}
