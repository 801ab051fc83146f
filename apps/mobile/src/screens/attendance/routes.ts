import type { RouteTable } from '@/navigation/types';
import { AttendanceScreen } from './attendance-screen';
import type { AttendanceParams } from './params';

export const attendanceRoutes: RouteTable<AttendanceParams> = {
  Attendance: { screen: AttendanceScreen },
};
