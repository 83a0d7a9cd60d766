import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Icon, ListRow, RowGroup, Section, Touchable } from '@/components/ui';

import { describeProgress } from './descriptions';
import { NewStepSheet } from './new-step-sheet';
import type { WorkControl } from './work-form';

export function ChecklistField({ control }: { control: WorkControl }) {
  const { t } = useTranslation();
  const { value: checklist, onChange } = useController({ control, name: 'checklist' }).field;
  const [isAdding, setIsAdding] = useState(false);
  const toggleStep = (toggledIndex: number) =>
    onChange(checklist.map((step, index) => (index === toggledIndex ? { ...step, done: !step.done } : step)));

  return (
    <Section title={t('maintenance.checklist')} aside={checklist.length > 0 ? describeProgress(checklist) : undefined}>
      <RowGroup>
        {checklist.map(({ title, done }, index) => (
          <Touchable
            key={index}
            role="checkbox"
            aria-label={title}
            aria-checked={done}
            onPress={() => toggleStep(index)}
          >
            <ListRow
              leading={
                <Icon
                  name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  size={24}
                  color={done ? 'primary' : 'controlOutline'}
                />
              }
              title={title}
            />
          </Touchable>
        ))}
        <Button variant="text" icon="plus" label={t('maintenance.addStep')} onPress={() => setIsAdding(true)} />
      </RowGroup>
      {isAdding && <NewStepSheet onAdd={(step) => onChange([...checklist, step])} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
