import { habits, type Habit } from '@quadlet/core/roommates/habits';
import {
  MAX_BIO_LENGTH,
  roommateProfileInputSchema,
  studyYearLabels,
  studyYears,
  type RoommateProfile,
} from '@quadlet/core/roommates/roommate-profile';
import { SingleChoice } from '../../ui/form/ChipGroup';
import { Field } from '../../ui/form/Field';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/use-discard-guard';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useShowToast } from '../../ui/ToastProvider';
import { DeleteProfileButton } from './DeleteProfileButton';
import { HabitField, type HabitValue } from './HabitField';
import { useRoommateProfileActions } from './queries';

const emptyProfile: RoommateProfile = { bio: '', year: null, answers: {}, dealBreakers: [] };

export function RoommateProfileForm({ profile }: { profile: RoommateProfile | null }) {
  const showToast = useShowToast();
  const { saveProfile } = useRoommateProfileActions();
  const initialValues = profile ?? emptyProfile;
  const form = useForm({
    schema: roommateProfileInputSchema,
    initialValues,
    async onSubmit(body) {
      await saveProfile(body);
      showToast('Roommate profile saved');
      leaveScreen();
    },
  });
  const leaveScreen = useDiscardGuard(
    JSON.stringify(form.values) !== JSON.stringify(initialValues),
  );
  const { answers, dealBreakers, year } = form.values;

  function setHabit(habit: Habit, { answer, isDealBreaker }: HabitValue) {
    const otherDealBreakers = dealBreakers.filter((dealBreaker) => dealBreaker !== habit);
    form.setValue(
      'dealBreakers',
      isDealBreaker ? [...otherDealBreakers, habit] : otherDealBreakers,
    );
    form.setValue('answers', { ...answers, [habit]: answer });
  }

  return (
    <Screen submitCount={form.submitCount} footer={<SubmitButton label="Save" form={form} />}>
      <Section title="How you live">
        <Field
          hint="Skip any you like. Only students at your campus see this."
          error={form.getError('answers')}
        />
        {habits.map((habit) => (
          <HabitField
            key={habit}
            habit={habit}
            answer={answers[habit]}
            isDealBreaker={dealBreakers.includes(habit)}
            onChange={(value) => setHabit(habit, value)}
          />
        ))}
      </Section>
      <Section title="About you">
        <SingleChoice
          label="Year"
          options={studyYears}
          getLabel={(option) => studyYearLabels[option]}
          value={year}
          onChange={(option) => form.setValue('year', option === year ? null : option)}
        />
        <TextField
          label="Bio"
          placeholder="What you study, and what you're like to live with"
          hint={`Up to ${MAX_BIO_LENGTH} characters, without contact details`}
          multiline
          {...form.getTextProps('bio')}
        />
      </Section>
      {profile && <DeleteProfileButton onDeleted={leaveScreen} />}
    </Screen>
  );
}
