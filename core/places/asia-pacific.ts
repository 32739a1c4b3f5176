import type { Country } from './types';

export const ASIA_PACIFIC: readonly Country[] = [
  {
    code: 'in',
    names: ['India', 'भारत'],
    zones: {
      'Asia/Kolkata': [
        ['Delhi', 'दिल्ली', 28.61, 77.21],
        ['Mumbai', 'मुम्बई', 19.08, 72.88],
        ['Bengaluru', 'बेङ्गलुरु', 12.97, 77.59, 'Bangalore'],
        ['Kolkata', 'कोलकाता', 22.57, 88.36, 'Calcutta'],
        ['Chennai', 'चेन्नई', 13.08, 80.27],
        ['Hyderabad', 'हैदराबाद', 17.39, 78.47],
        ['Pune', 'पुणे', 18.52, 73.86],
        ['Ahmedabad', 'अहमदाबाद', 23.02, 72.58],
        ['Surat', 'सुरत', 21.19, 72.83],
        ['Darjeeling', 'दार्जिलिङ', 27.04, 88.26],
        ['Siliguri', 'सिलिगुडी', 26.72, 88.43],
        ['Gangtok', 'गान्तोक', 27.33, 88.61, 'Sikkim'],
        ['Guwahati', 'गुवाहाटी', 26.18, 91.75, 'Assam'],
        ['Shillong', 'सिलाङ', 25.57, 91.88],
        ['Dehradun', 'देहरादुन', 30.32, 78.03],
        ['Shimla', 'सिमला', 31.1, 77.17],
        ['Chandigarh', 'चण्डीगढ', 30.73, 76.78],
        ['Lucknow', 'लखनउ', 26.85, 80.94],
        ['Varanasi', 'वाराणसी', 25.32, 83.0, 'Banaras'],
        ['Gorakhpur', 'गोरखपुर', 26.76, 83.37],
        ['Patna', 'पटना', 25.59, 85.14],
        ['Jaipur', 'जयपुर', 26.91, 75.79],
        ['Panaji', 'पणजी', 15.49, 73.83, 'Goa'],
      ],
    },
  },
  {
    code: 'ae',
    names: ['United Arab Emirates', 'युएई', 'UAE'],
    zones: {
      'Asia/Dubai': [
        ['Dubai', 'दुबई', 25.2, 55.27],
        ['Abu Dhabi', 'अबुधाबी', 24.45, 54.38],
        ['Sharjah', 'शारजाह', 25.35, 55.41],
        ['Al Ain', 'अल ऐन', 24.21, 55.75],
      ],
    },
  },
  { code: 'qa', names: ['Qatar', 'कतार'], zones: { 'Asia/Qatar': [['Doha', 'दोहा', 25.29, 51.53]] } },
  {
    code: 'sa',
    names: ['Saudi Arabia', 'साउदी अरब', 'KSA'],
    zones: {
      'Asia/Riyadh': [
        ['Riyadh', 'रियाद', 24.69, 46.72],
        ['Jeddah', 'जेद्दा', 21.49, 39.19],
        ['Dammam', 'दमाम', 26.43, 50.1],
      ],
    },
  },
  {
    code: 'kw',
    names: ['Kuwait', 'कुवेत'],
    zones: { 'Asia/Kuwait': [['Kuwait City', 'कुवेत सिटी', 29.37, 47.98]] },
  },
  {
    code: 'bh',
    names: ['Bahrain', 'बहराइन'],
    zones: { 'Asia/Bahrain': [['Manama', 'मनामा', 26.23, 50.59]] },
  },
  {
    code: 'om',
    names: ['Oman', 'ओमान'],
    zones: {
      'Asia/Muscat': [
        ['Muscat', 'मस्कट', 23.59, 58.41],
        ['Salalah', 'सलाला', 17.02, 54.09],
      ],
    },
  },
  {
    code: 'il',
    names: ['Israel', 'इजरायल'],
    zones: { 'Asia/Jerusalem': [['Tel Aviv', 'तेल अभिभ', 32.08, 34.78]] },
  },
  {
    code: 'my',
    names: ['Malaysia', 'मलेसिया'],
    zones: {
      'Asia/Kuala_Lumpur': [
        ['Kuala Lumpur', 'क्वालालम्पुर', 3.14, 101.69],
        ['Johor Bahru', 'जोहोर बारु', 1.49, 103.74],
        ['George Town', 'जर्जटाउन', 5.41, 100.33, 'Penang'],
        ['Ipoh', 'इपोह', 4.59, 101.08],
        ['Malacca', 'मलक्का', 2.2, 102.25],
      ],
      'Asia/Kuching': [['Kuching', 'कुचिङ', 1.55, 110.34]],
    },
  },
  {
    code: 'sg',
    names: ['Singapore', 'सिङ्गापुर'],
    zones: { 'Asia/Singapore': [['Singapore', 'सिङ्गापुर', 1.29, 103.85]] },
  },
  { code: 'bn', names: ['Brunei', 'ब्रुनाई'], zones: { 'Asia/Brunei': [['Seria', 'सेरिया', 4.61, 114.32]] } },
  {
    code: 'th',
    names: ['Thailand', 'थाइल्यान्ड'],
    zones: { 'Asia/Bangkok': [['Bangkok', 'बैंकक', 13.75, 100.5]] },
  },
  {
    code: 'mm',
    names: ['Myanmar', 'म्यानमार', 'Burma'],
    zones: { 'Asia/Yangon': [['Yangon', 'याङ्गुन', 16.81, 96.16]] },
  },
  { code: 'bt', names: ['Bhutan', 'भुटान'], zones: { 'Asia/Thimphu': [['Thimphu', 'थिम्पु', 27.47, 89.64]] } },
  {
    code: 'bd',
    names: ['Bangladesh', 'बङ्गलादेश'],
    zones: { 'Asia/Dhaka': [['Dhaka', 'ढाका', 23.73, 90.41]] },
  },
  {
    code: 'cn',
    names: ['China', 'चीन'],
    zones: {
      'Asia/Hong_Kong': [['Hong Kong', 'हङकङ', 22.3, 114.17]],
      'Asia/Macau': [['Macau', 'मकाउ', 22.2, 113.55]],
      'Asia/Shanghai': [
        ['Beijing', 'बेइजिङ', 39.9, 116.4],
        ['Shanghai', 'साङ्घाई', 31.23, 121.47],
        ['Guangzhou', 'ग्वान्जाउ', 23.13, 113.26],
      ],
    },
  },
  {
    code: 'kr',
    names: ['South Korea', 'दक्षिण कोरिया'],
    zones: {
      'Asia/Seoul': [
        ['Seoul', 'सोल', 37.57, 126.98],
        ['Busan', 'बुसान', 35.14, 129.05],
        ['Incheon', 'इन्चोन', 37.46, 126.71],
        ['Daegu', 'देगु', 35.87, 128.6],
        ['Gwangju', 'ग्वाङ्जु', 35.16, 126.9],
      ],
    },
  },
  {
    code: 'jp',
    names: ['Japan', 'जापान'],
    zones: {
      'Asia/Tokyo': [
        ['Tokyo', 'टोकियो', 35.69, 139.69],
        ['Osaka', 'ओसाका', 34.69, 135.5],
        ['Nagoya', 'नागोया', 35.18, 136.91],
        ['Fukuoka', 'फुकुओका', 33.59, 130.4],
        ['Yokohama', 'योकोहामा', 35.44, 139.64],
        ['Sendai', 'सेन्दाई', 38.27, 140.87],
        ['Hiroshima', 'हिरोसिमा', 34.39, 132.46],
        ['Sapporo', 'साप्पोरो', 43.06, 141.35],
        ['Naha', 'नाहा', 26.21, 127.68, 'Okinawa'],
      ],
    },
  },
  {
    code: 'au',
    names: ['Australia', 'अस्ट्रेलिया'],
    zones: {
      'Australia/Sydney': [
        ['Sydney', 'सिड्नी', -33.87, 151.21],
        ['Canberra', 'क्यानबेरा', -35.28, 149.13],
      ],
      'Australia/Melbourne': [['Melbourne', 'मेलबर्न', -37.81, 144.96]],
      'Australia/Brisbane': [
        ['Brisbane', 'ब्रिस्बेन', -27.47, 153.03],
        ['Gold Coast', 'गोल्ड कोस्ट', -28.01, 153.42],
      ],
      'Australia/Adelaide': [['Adelaide', 'एडिलेड', -34.93, 138.6]],
      'Australia/Perth': [['Perth', 'पर्थ', -31.95, 115.86]],
      'Australia/Hobart': [['Hobart', 'होबार्ट', -42.88, 147.33, 'Tasmania']],
      'Australia/Darwin': [['Darwin', 'डार्विन', -12.46, 130.84]],
    },
  },
  {
    code: 'nz',
    names: ['New Zealand', 'न्युजिल्यान्ड'],
    zones: {
      'Pacific/Auckland': [
        ['Auckland', 'अकल्यान्ड', -36.85, 174.76],
        ['Wellington', 'वेलिङ्टन', -41.29, 174.78],
        ['Christchurch', 'क्राइस्टचर्च', -43.53, 172.64],
      ],
    },
  },
];
