import { useWatch } from '../contexts/PlannerContext';

export const useToday = () => useWatch('dayView', (view) => view.today);
