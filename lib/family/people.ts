import { MAX_PEOPLE, personSchema } from '@/core/family/person';
import { defineCollection } from '@/lib/storage/define';

export const peopleOf = defineCollection({
  key: 'person',
  version: 1,
  schema: personSchema,
  limit: MAX_PEOPLE,
  backup: { name: { en: 'My family', ne: 'मेरो परिवार' }, titleOf: ({ name }) => name },
});
