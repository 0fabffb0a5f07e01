import { t } from 'i18next';
import type { PhotoCredit } from '../../services/api/generatedApi';

const PUBLIC_DOMAIN = 'public-domain';
const SPDX_ID_PATTERN = /^(ISC|MIT|[\w-]+-\d\.\d)$/;

export function requiresAttribution(license: string): boolean {
  return license.startsWith('CC-BY');
}

/** Returns "CC BY 4.0" for the SPDX id "CC-BY-4.0". */
export function formatLicense(license: string): string {
  if (license === PUBLIC_DOMAIN) {
    return t('library.credits.publicDomain');
  }
  return SPDX_ID_PATTERN.test(license) ? license.replaceAll('-', ' ') : license;
}

export function getLicenseUrl(license: string): string | null {
  return SPDX_ID_PATTERN.test(license) ? `https://spdx.org/licenses/${license}.html` : null;
}

export function formatCredit(credit: PhotoCredit, length: 'short' | 'full'): string {
  const text = t(`design.credits.${length}`, { ...credit, license: formatLicense(credit.license) });
  const hasLink = length === 'full' && credit.source.startsWith('http');
  return hasLink ? `${text} (${credit.source})` : text;
}
