export interface AppConfig {
  apiUrl: string;
  /** The consumer marketplace app, to which sign-in points members of the public. */
  marketplaceUrl: string;
  appVersion: string;
}

/** Validates the build's settings. A release build accepts only HTTPS addresses. */
export function parseAppConfig(values: Partial<AppConfig>, isRelease: boolean): AppConfig {
  const urlPattern = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
  const parseValue = (name: keyof AppConfig, pattern: RegExp): string => {
    const value = values[name] ?? '';
    if (!pattern.test(value)) {
      throw new Error(`${name} is "${value}"; expected a value that matches ${pattern}`);
    }
    return value;
  };
  return {
    apiUrl: parseValue('apiUrl', urlPattern),
    marketplaceUrl: parseValue('marketplaceUrl', urlPattern),
    appVersion: parseValue('appVersion', /^\d+\.\d+\.\d+$/),
  };
}
