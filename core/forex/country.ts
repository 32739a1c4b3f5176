import { presentZoneName } from '../dates/zone';
import { ZONES_BY_COUNTRY } from '../places/zone-name';

/** Where each of the bank's currencies but the US dollar is used, by the countries' names in the list of zones. */
// prettier-ignore
export const COUNTRIES_USING: Readonly<Record<string, readonly string[]>> = {
  AED: ['United Arab Emirates'], AUD: ['Australia'], BHD: ['Bahrain'], CAD: ['Canada'],
  CHF: ['Switzerland', 'Liechtenstein'], CNY: ['China'], DKK: ['Denmark', 'Faroe Islands', 'Greenland'],
  GBP: ['United Kingdom', 'Guernsey', 'Isle of Man', 'Jersey'], HKD: ['Hong Kong SAR China'],
  INR: ['India', 'Bhutan'], JPY: ['Japan'], KRW: ['South Korea'], KWD: ['Kuwait'], MYR: ['Malaysia'],
  OMR: ['Oman'], QAR: ['Qatar'], SAR: ['Saudi Arabia'], SEK: ['Sweden'], SGD: ['Singapore'], THB: ['Thailand'],
  EUR: [
    'Åland Islands', 'Andorra', 'Austria', 'Belgium', 'Bulgaria', 'Croatia', 'Cyprus', 'Estonia', 'Finland',
    'France', 'Germany', 'Greece', 'Ireland', 'Italy', 'Latvia', 'Lithuania', 'Luxembourg', 'Malta', 'Monaco',
    'Montenegro', 'Netherlands', 'Portugal', 'San Marino', 'Slovakia', 'Slovenia', 'Spain', 'Vatican City',
  ],
};

/** The currency of a zone's country. In Nepal, and where the bank quotes none, it is the US dollar. */
export function currencyIn(zone: string): string {
  const present = presentZoneName(zone);
  const country = ZONES_BY_COUNTRY.find(({ zones }) => zones[present])?.en ?? '';
  return Object.entries(COUNTRIES_USING).find(([, countries]) => countries.includes(country))?.[0] ?? 'USD';
}
