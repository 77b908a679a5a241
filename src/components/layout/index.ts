export { BottomActionBar } from './BottomActionBar';
export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { ScrollBody } from './ScrollBody';
export { createTabIcon, renderTabBar } from './TabBar';
