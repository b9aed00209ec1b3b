import { useWatch, type Control } from 'react-hook-form';

import { TextField } from '@/components/ui/form/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { useSlugSuggestion } from '@/hooks/EventEditor/useSlugSuggestion';
import type { EventFormValues } from '@/schemas/event';

type SlugFieldProps = {
  control: Control<EventFormValues>;
  /** Absent while the event is being created. */
  savedSlug?: string;
};

export function SlugField({ control, savedSlug }: SlugFieldProps) {
  const { apiUrl } = useServices();
  const [name, typedSlug] = useWatch({ control, name: ['name', 'slug'] });
  const suggestion = useSlugSuggestion(savedSlug ? '' : name);
  const defaultSlug = savedSlug ?? suggestion;
  const slug = typedSlug.trim().toLowerCase() || defaultSlug;
  const warning =
    savedSlug && slug !== savedSlug ? '\nLinks you already shared will stop working.' : '';
  return (
    <TextField
      control={control}
      name="slug"
      label="Link name"
      placeholder={defaultSlug}
      hint={slug ? `${apiUrl}/e/${slug}${warning}` : 'We suggest one from the event’s name.'}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
