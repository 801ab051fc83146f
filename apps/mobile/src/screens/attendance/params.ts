export type AttendanceParams = {
  Attendance: undefined;
};
