import { millisecondsInSecond, secondsInHour, secondsInMinute } from "date-fns/constants";

const padDigits = (value: number) => String(value).padStart(2, "0");

/** "9:05", "1:30:00". Rounds up, so that "0:00" appears only once the timer has expired. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / millisecondsInSecond);
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const secondsText = padDigits(totalSeconds % secondsInMinute);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${secondsText}` : `${minutes}:${secondsText}`;
}
