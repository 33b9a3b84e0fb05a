import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { ProfileScreen } from '../features/accounts/ProfileScreen';
import { ChatsScreen } from '../features/chat/ChatsScreen';
import { useUnreadCount } from '../features/chat/queries';
import { SavedScreen } from '../features/saved/SavedScreen';
import { BrowseScreen } from '../features/search/BrowseScreen';
import { MapScreen } from '../features/search/map/MapScreen';
import { TabBar, TabBarItem } from '../ui/TabBar';
import type { TabParams } from './routes';

const Tab = createMaterialTopTabNavigator<TabParams>();

const tabs = [
  { name: 'Browse', icon: Search, component: BrowseScreen },
  { name: 'Map', icon: MapIcon, component: MapScreen },
  { name: 'Saved', icon: Heart, component: SavedScreen },
  { name: 'Chats', icon: MessageCircle, component: ChatsScreen },
  { name: 'Profile', icon: UserRound, component: ProfileScreen },
] as const;

export function Tabs() {
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator
      tabBarPosition="bottom"
      // A sideways drag belongs to the map, a carousel or a row of chips.
      screenOptions={{ swipeEnabled: false, animationEnabled: false, lazy: true }}
      tabBar={({ state, navigation }) => (
        <TabBar>
          {tabs.map(({ name, icon }, index) => (
            <TabBarItem
              key={name}
              label={name}
              icon={icon}
              isSelected={state.index === index}
              unreadCount={name === 'Chats' ? unreadCount : 0}
              onPress={() => {
                // `useScrollToTop` listens for this event.
                navigation.emit({
                  type: 'tabPress',
                  target: state.routes[index]?.key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
            />
          ))}
        </TabBar>
      )}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
