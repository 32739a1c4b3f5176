import { defineStrings } from '@/lib/i18n/strings';
import type { DownloadProblem } from './connection';

export const downloadStrings = defineStrings<Record<DownloadProblem, string>>({
  en: {
    offline: 'This device is offline.',
    unreachable: 'The server could not be reached.',
    timeout: 'The server took too long to answer.',
    refused: 'The server cannot provide this just now.',
    garbled: 'The answer could not be read. On public Wi-Fi, you may need to sign in first.',
    'cut-off': 'The download was cut off before it finished.',
    'too-large': 'The download was larger than the app allows.',
  },
  ne: {
    offline: 'यो उपकरण इन्टरनेटमा जोडिएको छैन।',
    unreachable: 'सर्भरसँग सम्पर्क हुन सकेन।',
    timeout: 'सर्भरले समयमै जवाफ दिएन।',
    refused: 'सर्भरले अहिले यो उपलब्ध गराउन सकेन।',
    garbled: 'जवाफ पढ्न सकिएन। सार्वजनिक वाइफाइमा हुनुहुन्छ भने पहिले साइन इन गर्नुपर्ने हुन सक्छ।',
    'cut-off': 'डाउनलोड पूरा नहुँदै रोकियो।',
    'too-large': 'डाउनलोड एपको सीमाभन्दा ठूलो छ।',
  },
});

export const copyStrings = defineStrings({
  en: {
    lastUpdated: (when: string) => `Last updated ${when}`,
    offline: 'Offline',
    notYourConnection: 'Your connection is working.',
  },
  ne: {
    lastUpdated: (when: string) => `पछिल्लो अद्यावधिक: ${when}`,
    offline: 'अफलाइन',
    notYourConnection: 'तपाईंको इन्टरनेटमा समस्या छैन।',
  },
});
