import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { JobDetailsScreen } from '@/screens/activity/JobDetailsScreen';
import { BackupSelectionScreen } from '@/screens/backup/BackupSelectionScreen';
import { FreeUpSpaceScreen } from '@/screens/freeSpace/FreeUpSpaceScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { RestoreScreen } from '@/screens/restore/RestoreScreen';
import { ItemPickerScreen } from '@/screens/selection/ItemPickerScreen';
import { VerifyBackupScreen } from '@/screens/verify/VerifyBackupScreen';

export const homeTab = { Home: HomeScreen };

export const backupScreens = {
  BackupSelection: BackupSelectionScreen,
  Restore: RestoreScreen,
  ItemPicker: ItemPickerScreen,
  Activity: ActivityScreen,
  JobDetails: JobDetailsScreen,
  VerifyBackup: VerifyBackupScreen,
  FreeUpSpace: FreeUpSpaceScreen,
};
