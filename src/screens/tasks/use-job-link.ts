import { useAppNavigation } from '@/navigation/hooks';
import type { Task } from '@/services/generated';

/**
 * Returns the onPress that opens the maintenance job of a job's own task, and undefined for any other task.
 * Only completing the job completes that task.
 */
export function useJobLink(task: Task): (() => void) | undefined {
  const navigation = useAppNavigation();
  const { ref_type: type, ref_id: id, allowed_actions: allowed } = task;
  const isJobTask = type === 'maintenance_job' && !task.created_by && !task.workflow_step;
  if (!isJobTask || !id || task.status !== 'open' || !allowed.includes('open_record')) return undefined;
  return () => navigation.push('MaintenanceJob', { id });
}
