import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRouteParams } from '../hooks/useAppNavigation';

export const navigationRef = createNavigationContainerRef<RootRouteParams>();
