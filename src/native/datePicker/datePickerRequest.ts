/** The props of the picker library that both platforms share. */
export interface DatePickerRequest {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  timeZoneName: string;
}
