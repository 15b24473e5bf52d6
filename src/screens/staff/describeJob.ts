import { joinDetails } from '@/utils/joinDetails';

interface Job {
  titleName: string | null;
  departmentName: string | null;
}

/** "Security Officer · Operations". Empty when the employee has neither. */
export function describeJob({ titleName, departmentName }: Job): string {
  return joinDetails(titleName, departmentName);
}
