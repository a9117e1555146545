import { router } from 'expo-router';

export function openPlan(): void {
    router.navigate('/plan');
}
