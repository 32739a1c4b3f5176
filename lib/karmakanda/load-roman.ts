export const loadRoman = () => import('@/core/karmakanda/roman');
