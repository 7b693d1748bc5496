import { HiddenPeopleScreen } from '@/screens/people/HiddenPeopleScreen';
import { MergePersonScreen } from '@/screens/people/MergePersonScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { PersonScreen } from '@/screens/people/PersonScreen';

export const peopleTab = { People: PeopleScreen };

export const peopleScreens = {
  Person: PersonScreen,
  MergePerson: MergePersonScreen,
  HiddenPeople: HiddenPeopleScreen,
};
