import type { Country } from './types';

export const EUROPE: readonly Country[] = [
  {
    code: 'gb',
    names: ['United Kingdom', 'बेलायत', 'UK', 'Britain'],
    zones: {
      'Europe/London': [
        ['London', 'लन्डन', 51.51, -0.13, 'GMT', 'England'],
        ['Aldershot', 'अल्डरसट', 51.25, -0.76, 'Farnborough'],
        ['Reading', 'रेडिङ', 51.45, -0.97],
        ['Ashford', 'एस्फोर्ड', 51.15, 0.87, 'Kent'],
        ['Birmingham', 'बर्मिङ्घम', 52.48, -1.9],
        ['Manchester', 'म्यानचेस्टर', 53.48, -2.24],
        ['Cardiff', 'कार्डिफ', 51.48, -3.18, 'Wales'],
        ['Edinburgh', 'एडिनबरा', 55.95, -3.19, 'Scotland'],
        ['Aberdeen', 'एबर्डिन', 57.15, -2.1, 'Scotland'],
        ['Belfast', 'बेलफास्ट', 54.6, -5.93],
      ],
    },
  },
  {
    code: 'ie',
    names: ['Ireland', 'आयरल्यान्ड'],
    zones: { 'Europe/Dublin': [['Dublin', 'डब्लिन', 53.35, -6.26]] },
  },
  {
    code: 'pt',
    names: ['Portugal', 'पोर्चुगल'],
    zones: {
      'Europe/Lisbon': [
        ['Lisbon', 'लिस्बन', 38.72, -9.14],
        ['Porto', 'पोर्टो', 41.15, -8.61],
        ['Faro', 'फारो', 37.02, -7.93],
      ],
    },
  },
  {
    code: 'es',
    names: ['Spain', 'स्पेन'],
    zones: {
      'Europe/Madrid': [
        ['Barcelona', 'बार्सिलोना', 41.39, 2.17],
        ['Madrid', 'म्याड्रिड', 40.42, -3.7],
      ],
    },
  },
  { code: 'fr', names: ['France', 'फ्रान्स'], zones: { 'Europe/Paris': [['Paris', 'पेरिस', 48.86, 2.35]] } },
  {
    code: 'be',
    names: ['Belgium', 'बेल्जियम'],
    zones: {
      'Europe/Brussels': [
        ['Brussels', 'ब्रसेल्स', 50.85, 4.35],
        ['Antwerp', 'एन्टवर्प', 51.22, 4.4],
      ],
    },
  },
  {
    code: 'nl',
    names: ['Netherlands', 'नेदरल्यान्ड्स', 'Holland'],
    zones: { 'Europe/Amsterdam': [['Amsterdam', 'एम्स्टर्डम', 52.37, 4.9]] },
  },
  {
    code: 'lu',
    names: ['Luxembourg', 'लक्जेम्बर्ग'],
    zones: { 'Europe/Luxembourg': [['Luxembourg', 'लक्जेम्बर्ग', 49.61, 6.13]] },
  },
  {
    code: 'de',
    names: ['Germany', 'जर्मनी'],
    zones: {
      'Europe/Berlin': [
        ['Berlin', 'बर्लिन', 52.52, 13.41],
        ['Frankfurt', 'फ्र्याङ्कफर्ट', 50.11, 8.68],
        ['Munich', 'म्युनिख', 48.14, 11.58],
        ['Hamburg', 'ह्याम्बर्ग', 53.55, 9.99],
        ['Cologne', 'कोलोन', 50.94, 6.96],
      ],
    },
  },
  {
    code: 'ch',
    names: ['Switzerland', 'स्विट्जरल्यान्ड'],
    zones: {
      'Europe/Zurich': [
        ['Zurich', 'ज्युरिख', 47.37, 8.54],
        ['Geneva', 'जेनेभा', 46.2, 6.14],
      ],
    },
  },
  {
    code: 'at',
    names: ['Austria', 'अस्ट्रिया'],
    zones: { 'Europe/Vienna': [['Vienna', 'भियना', 48.21, 16.37]] },
  },
  {
    code: 'it',
    names: ['Italy', 'इटाली'],
    zones: {
      'Europe/Rome': [
        ['Rome', 'रोम', 41.9, 12.5],
        ['Milan', 'मिलान', 45.46, 9.19],
      ],
    },
  },
  { code: 'mt', names: ['Malta', 'माल्टा'], zones: { 'Europe/Malta': [['Valletta', 'भालेटा', 35.9, 14.51]] } },
  {
    code: 'cy',
    names: ['Cyprus', 'साइप्रस'],
    zones: {
      'Asia/Nicosia': [
        ['Nicosia', 'निकोसिया', 35.17, 33.36],
        ['Limassol', 'लिमासोल', 34.68, 33.04],
      ],
    },
  },
  { code: 'gr', names: ['Greece', 'ग्रिस'], zones: { 'Europe/Athens': [['Athens', 'एथेन्स', 37.98, 23.73]] } },
  {
    code: 'hr',
    names: ['Croatia', 'क्रोएसिया'],
    zones: { 'Europe/Zagreb': [['Zagreb', 'जाग्रेब', 45.81, 15.98]] },
  },
  {
    code: 'ro',
    names: ['Romania', 'रोमानिया'],
    zones: { 'Europe/Bucharest': [['Bucharest', 'बुखारेस्ट', 44.43, 26.1]] },
  },
  {
    code: 'hu',
    names: ['Hungary', 'हङ्गेरी'],
    zones: { 'Europe/Budapest': [['Budapest', 'बुडापेस्ट', 47.5, 19.04]] },
  },
  {
    code: 'cz',
    names: ['Czechia', 'चेक गणतन्त्र'],
    zones: { 'Europe/Prague': [['Prague', 'प्राग', 50.08, 14.43]] },
  },
  {
    code: 'pl',
    names: ['Poland', 'पोल्यान्ड'],
    zones: { 'Europe/Warsaw': [['Warsaw', 'वार्सा', 52.23, 21.01]] },
  },
  {
    code: 'dk',
    names: ['Denmark', 'डेनमार्क'],
    zones: { 'Europe/Copenhagen': [['Copenhagen', 'कोपनहेगन', 55.68, 12.57]] },
  },
  {
    code: 'se',
    names: ['Sweden', 'स्विडेन'],
    zones: { 'Europe/Stockholm': [['Stockholm', 'स्टकहोम', 59.33, 18.07]] },
  },
  {
    code: 'no',
    names: ['Norway', 'नर्वे'],
    zones: {
      'Europe/Oslo': [
        ['Oslo', 'ओस्लो', 59.91, 10.75],
        ['Bergen', 'बर्गेन', 60.39, 5.32],
        ['Trondheim', 'ट्रोन्डहाइम', 63.43, 10.4],
        ['Tromsø', 'ट्रोम्सो', 69.65, 18.96, 'Tromso'],
      ],
    },
  },
  {
    code: 'fi',
    names: ['Finland', 'फिनल्यान्ड'],
    zones: {
      'Europe/Helsinki': [
        ['Helsinki', 'हेलसिन्की', 60.17, 24.94],
        ['Oulu', 'ओउलु', 65.01, 25.47],
      ],
    },
  },
  { code: 'ru', names: ['Russia', 'रुस'], zones: { 'Europe/Moscow': [['Moscow', 'मस्को', 55.76, 37.62]] } },
];
