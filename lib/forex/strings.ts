import { MOST_DIGITS } from '@/core/forex/amount';
import { defineStrings } from '@/lib/i18n/strings';

export const forexStrings = defineStrings({
  en: {
    unavailable: 'Rates unavailable offline.',
    refresh: 'Refresh the rates',
    currency: 'Currency',
    rupees: 'NPR',
    unit: 'Unit',
    buy: 'Buy',
    sell: 'Sell',
    amountIn: (code: string) => `Amount in ${code}`,
    swap: 'Swap the currencies',
    price: { buy: 'Buying rate', sell: 'Selling rate' },
    ratesFor: (date: string) => `Rates for ${date}`,
    aged: (days: string) => `These rates are ${days} days old.`,
    pin: (name: string) => `Pin ${name} to the top`,
    source:
      'Nepal Rastra Bank’s rates, in rupees for the unit shown. Banks and remittance companies set their own.',
    problems: {
      unreadable: 'Use digits only, such as 1,500.50.',
      separators: 'A comma or point is out of place. Write it as 1,500.50.',
      'no-decimals': 'This currency has no decimals. Write a whole amount, such as 50,000.',
      negative: 'The amount cannot be below zero.',
      'too-long': `Use at most ${MOST_DIGITS} digits.`,
    },
  },
  ne: {
    unavailable: 'अफलाइन भएकाले विनिमय दर उपलब्ध छैन।',
    refresh: 'दर अद्यावधिक गर्नुहोस्',
    currency: 'मुद्रा',
    rupees: 'ने.रु.',
    unit: 'एकाइ',
    buy: 'खरिद',
    sell: 'बिक्री',
    amountIn: (code: string) => `रकम (${code})`,
    swap: 'मुद्रा अदलबदल गर्नुहोस्',
    price: { buy: 'खरिद दर', sell: 'बिक्री दर' },
    ratesFor: (date: string) => `${date} को दर`,
    aged: (days: string) => `यी दर ${days} दिन पुराना हुन्।`,
    pin: (name: string) => `${name} सिरानमा राख्नुहोस्`,
    source: 'नेपाल राष्ट्र बैंकको दर, तोकिएको एकाइका लागि रुपैयाँमा। बैंक र रेमिट्यान्स कम्पनीको दर फरक पर्न सक्छ।',
    problems: {
      unreadable: 'अङ्क मात्र लेख्नुहोस्, जस्तै 1,500.50।',
      separators: 'अल्पविराम वा दशमलवको ठाउँ मिलेन। यसरी लेख्नुहोस्: 1,500.50।',
      'no-decimals': 'यो मुद्रामा दशमलव हुँदैन। रकम दशमलवबिना लेख्नुहोस्, जस्तै 50,000।',
      negative: 'रकम शून्यभन्दा कम हुन सक्दैन।',
      'too-long': `बढीमा ${MOST_DIGITS} अङ्क लेख्नुहोस्।`,
    },
  },
});
