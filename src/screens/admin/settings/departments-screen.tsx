import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, FormTextField, useSubmit } from '@/components/form';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, Row, RowGroup, SegmentedControl, Sheet } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useMe, useSite } from '@/hooks/use-session';
import { joinParts } from '@/lib/format';
import { requiredText } from '@/lib/schemas';
import { createDepartment, deleteDepartment, type Department, updateDepartment } from '@/services/generated';
import { describeError, getProblem } from '@/services/problem';
import { useDepartments } from '@/services/settings';
import { useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

const departmentSchema = z.object({ name: requiredText, site_id: z.string(), version: z.number().optional() });

export function DepartmentsScreen() {
  const { t } = useTranslation();
  const site = useSite();
  const query = useDepartments();
  const [edited, setEdited] = useState<Partial<Department>>();
  const addDepartment = () => setEdited({ site_id: site.id });
  return (
    <Screen
      title={t('admin.settings.departments')}
      actions={<IconButton icon="plus" label={t('admin.settings.newDepartment')} onPress={addDepartment} />}
    >
      <RecordList
        query={query}
        renderRow={(department) => (
          <RowGroup>
            <ListRow
              icon={RECORD_ICONS.department}
              tone="violet"
              title={department.name}
              subtitle={joinParts(department.site_name, t('admin.users.count', { count: department.user_count }))}
              onPress={() => setEdited(department)}
            />
          </RowGroup>
        )}
        empty={{
          message: t('admin.settings.departmentsEmpty'),
          actions: <Button icon="plus" label={t('admin.settings.addDepartment')} onPress={addDepartment} />,
        }}
      />
      {edited && <DepartmentSheet department={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}

function DepartmentSheet({ department, onClose }: { department: Partial<Department>; onClose: () => void }) {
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
