import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { FieldFrame, type FieldProps } from '@/components/ui/form/FieldFrame';
import { Section } from '@/components/ui/Section';
import { Select } from '@/components/ui/Select';
import { RULE_PRESETS } from '@/constants/rulePresets';
import { describeRules, findRulePreset } from '@/utils/rulePresets';

import { RuleSteppers } from './RuleSteppers';

const PRESET_OPTIONS = RULE_PRESETS.map(({ name, rules }) => ({
  value: name,
  label: name,
  description: describeRules(rules),
}));

/** Edits a GameRules value: a preset, and on request each of its fields. */
export function RulesSection<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { control, name, label, hint } = props;
  const { field, fieldState } = useController({ control, name });
  const [isExpanded, setIsExpanded] = useState(false);

  function selectPreset(presetName: string | undefined) {
    const preset = RULE_PRESETS.find((each) => each.name === presetName);
    if (preset) field.onChange(preset.rules);
  }

  return (
    <Section
      title={label}
      subtitle={hint}
      action={{
        label: isExpanded ? 'Hide details' : 'Customize',
        onPress: () => setIsExpanded(!isExpanded),
      }}
    >
      <FieldFrame
        label="Preset"
        hint={describeRules(field.value)}
        error={fieldState.error?.message}
      >
        <Select
          variant="field"
          label="Preset"
          placeholder="Custom"
          options={PRESET_OPTIONS}
          value={findRulePreset(field.value)?.name}
          onChange={selectPreset}
        />
      </FieldFrame>
      {isExpanded && <RuleSteppers rules={field.value} onChange={field.onChange} />}
    </Section>
  );
}
