import type { HabitAnswers } from '@quadlet/core/roommates/habits';
import type { RoommateProfile } from '@quadlet/core/roommates/roommate-profile';

export interface DemoStudent {
  /** The part of the email address before the `@`. */
  username: string;
  displayName: string;
  roommateProfile?: RoommateProfile;
}

const quietHabits: HabitAnswers = {
  sleep: 'early',
  tidiness: 'tidy',
  noise: 'quiet',
  guests: 'rarely',
  smoking: 'non_smoker',
  pets: 'pets_welcome',
};
const moderateHabits: HabitAnswers = {
  ...quietHabits,
  sleep: 'flexible',
  tidiness: 'average',
  noise: 'moderate',
  guests: 'sometimes',
};
const socialHabits: HabitAnswers = {
  ...moderateHabits,
  sleep: 'late',
  noise: 'lively',
  guests: 'often',
};

export const demoStudents: DemoStudent[] = [
  {
    username: 'seeker',
    displayName: 'Sam Rivera',
    roommateProfile: {
      bio: 'Economics major, morning runner and a reliable taker-out of trash.',
      year: 'junior',
      answers: { ...quietHabits, guests: 'sometimes' },
      dealBreakers: ['smoking'],
    },
  },
  {
    username: 'poster',
    displayName: 'Priya Nair',
    roommateProfile: {
      bio: 'Finishing a design degree. I own too many plants and one very good pan.',
      year: 'senior',
      answers: { ...moderateHabits, tidiness: 'tidy' },
      dealBreakers: [],
    },
  },
  {
    username: 'diego',
    displayName: 'Diego Alvarez',
    roommateProfile: {
      bio: 'Mechanical engineering. I will fix your bike whether you ask or not.',
      year: 'junior',
      answers: { ...moderateHabits, noise: 'quiet' },
      dealBreakers: [],
    },
  },
  {
    username: 'hannah',
    displayName: 'Hannah Berg',
    roommateProfile: {
      bio: 'Journalism student and trombonist in the marching band. I practice elsewhere.',
      year: 'sophomore',
      answers: socialHabits,
      dealBreakers: [],
    },
  },
  {
    username: 'amara',
    displayName: 'Amara Okafor',
    roommateProfile: {
      bio: 'Second-year med student. Home is for sleeping, studying and banana bread.',
      year: 'graduate',
      answers: quietHabits,
      dealBreakers: ['noise', 'smoking'],
    },
  },
  {
    username: 'lucia',
    displayName: 'Lucía Romero',
    roommateProfile: {
      bio: 'Plant biologist. Weekends are for the market and long walks.',
      year: 'graduate',
      answers: { ...quietHabits, guests: 'sometimes' },
      dealBreakers: ['smoking'],
    },
  },
  {
    username: 'jordan',
    displayName: 'Jordan Ellis',
    roommateProfile: {
      bio: 'Law student, crossword enthusiast and staff to one elderly cat.',
      year: 'graduate',
      answers: { ...moderateHabits, pets: 'has_pet' },
      dealBreakers: ['pets'],
    },
  },
  {
    username: 'arjun',
    displayName: 'Arjun Mehta',
    roommateProfile: {
      bio: 'Computer science, climbing and cooking for whoever is around.',
      year: 'junior',
      answers: { ...moderateHabits, sleep: 'late' },
      dealBreakers: [],
    },
  },
  {
    username: 'elena',
    displayName: 'Elena Petrova',
    roommateProfile: {
      bio: 'Writing a history dissertation, one pot of tea at a time.',
      year: 'graduate',
      answers: { ...quietHabits, sleep: 'flexible' },
      dealBreakers: ['noise'],
    },
  },
  { username: 'maya', displayName: 'Maya Thompson' },
  { username: 'theo', displayName: 'Theo Lindqvist' },
  { username: 'wei', displayName: 'Wei Zhang' },
  { username: 'noah', displayName: 'Noah Fischer' },
];
