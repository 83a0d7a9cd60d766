import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, FormTextField, useSubmit } from '@/components/form';
import { Button, Row, SegmentedControl, Sheet } from '@/components/ui';
import { useMe } from '@/hooks/use-session';
import { requiredText } from '@/lib/schemas';
import { createDepartment, deleteDepartment, type Department, updateDepartment } from '@/services/generated';
import { describeError, getProblem } from '@/services/problem';
import { useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

const departmentSchema = z.object({ name: requiredText, site_id: z.string(), version: z.number().optional() });

export function DepartmentSheet({ department, onClose }: { department: Partial<Department>; onClose: () => void }) {
  const { t } = useTranslation();
  const { sites } = useMe();
  const { id, name = '', site_id = '', version } = department;
  const form = useForm({ resolver: zodResolver(departmentSchema), defaultValues: { name, site_id, version } });
  const { field: siteField } = useController({ control: form.control, name: 'site_id' });
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => (id ? updateDepartment({ path: { id }, body }) : createDepartment({ body, ...options })),
    onClose,
  );
  const deletion = useCommand((deletedId: string) => deleteDepartment({ path: { id: deletedId } }), {
    onSuccess: onClose,
    onError: (error) =>
      form.setError('root', {
        message: getProblem(error)?.code === 'in_use' ? t('admin.settings.departmentInUse') : describeError(error),
      }),
  });
  const confirmDeletion = async (deletedId: string) => {
    const isConfirmed = await askConfirmation({
      title: t('admin.settings.deleteDepartmentTitle', { name }),
      message: t('admin.settings.deleteDepartmentMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.run(deletedId);
  };

  return (
    <Sheet title={t(id ? 'admin.settings.editDepartment' : 'admin.settings.newDepartment')} onClose={onClose}>
      {!id && sites.length > 1 && (
        <SegmentedControl
          options={sites.map((site) => ({ value: site.id, label: site.name }))}
          value={siteField.value}
          onChange={siteField.onChange}
        />
      )}
      <FormTextField control={form.control} name="name" label={t('common.name')} onSubmitEditing={submit} />
      <FormError form={form} />
      <Row align="stretch">
        {id ? (
          <Button
            flex={1}
            variant="outlinedDanger"
            label={t('common.delete')}
            isPending={deletion.isPending}
            onPress={() => void confirmDeletion(id)}
          />
        ) : null}
        <Button flex={1} icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />
      </Row>
    </Sheet>
  );
}
