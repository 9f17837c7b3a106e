import { toCalendarDate } from "@dabba/domain/dates/calendar-date";
import { KEEMA } from "@dabba/domain/templates/keema";
import { TADKA_DAL } from "@dabba/domain/templates/tadka-dal";
import { subMinutes } from "date-fns/subMinutes";
import { getPastEvening } from "./builders";
import { buildChickenCurry } from "./chicken-curry";
import type { Notebook, NotebookLog } from "./notebook";

/** Four months of use. Cumin is out of stock, turmeric is aged and kasuri methi is unregistered. */
export function buildSampleNotebook(now = Date.now()): Notebook {
  const getPastDate = (dayCount: number) => toCalendarDate(getPastEvening(now, dayCount));
  const dalLogs: NotebookLog[] = [
    {
      cookedAt: getPastEvening(now, 21),
      ratings: { heat: 2, sourness: 3, saltiness: 3, aroma: 4, thickness: 4 },
      note: "Thickens a lot as it stands. Keep some hot water ready.",
      photoNames: ["dal"],
    },
    { cookedAt: subMinutes(now, 12).getTime(), status: "cooking" },
  ];

  return {
    blends: [
      buildChickenCurry(now),
      {
        id: "tadka-dal",
        name: "Tadka dal",
        createdAt: getPastEvening(now, 22),
        versions: [{ recipe: TADKA_DAL, logs: dalLogs }],
      },
      {
        id: "keema",
        name: "Sunday keema",
        createdAt: getPastEvening(now, 6),
        versions: [{ recipe: KEEMA, logs: [] }],
      },
    ],
    stock: [
      { name: "Asafoetida", openedOn: getPastDate(22) },
      { name: "Bay leaf" },
      { name: "Coriander", openedOn: getPastDate(30) },
      { name: "Cumin", inStock: false, note: "Buy the 100 g bag" },
      { name: "Cumin seeds", openedOn: getPastDate(64) },
      { name: "Dried red chilli" },
      { name: "Fennel seeds" },
      { name: "Garam masala", openedOn: getPastDate(14), note: "Ground at home" },
      { name: "Green cardamom", openedOn: getPastDate(93) },
      { name: "Kashmiri chilli", openedOn: getPastDate(45) },
      { name: "Mustard seeds", openedOn: getPastDate(118) },
      { name: "Turmeric", openedOn: getPastDate(200) },
    ],
  };
}
