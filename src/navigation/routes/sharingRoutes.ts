import { MyLinksScreen } from '@/screens/sharing/MyLinksScreen';

export const sharingScreens = { MyLinks: MyLinksScreen };
