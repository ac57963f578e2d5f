import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { statementTable } from "@/src/services/export/statementTable";
import { repository } from "@/src/services/repository";
import type { Report } from "@/src/types/category";
import type { Overview, Statement } from "@/src/types/statement";
import { monthOf } from "@/src/utils/dates";

import { useToday } from "../ui/useToday";

import { recordKey } from "./cache";
import { useTableExport, type ExportRequest } from "./export";
import { useCurrency } from "./settings";
import { useShownQuery, type Read } from "./useReads";
import { useWrite, type Write } from "./useWrite";

const { categories, statements } = repository;

// A month can end without a commit, so the present one is part of these keys.
export function reportRead(today: number): Read<[Report, Overview]> {
  return [
    recordKey("report", monthOf(today)),
    () => Promise.all([categories.report(), statements.overview()]),
  ];
}

export function useReport(): UseQueryResult<[Report, Overview]> {
  return useShownQuery(...reportRead(useToday()));
}

/** Without a month, it is the latest. */
export function statementRead(today: number, month?: string): Read<Statement> {
  return [recordKey("statements", [month, monthOf(today)]), () => statements.get(month)];
}

/** One month stays in view until the next has been read. */
export function useStatement(month?: string): UseQueryResult<Statement> {
  const [queryKey, queryFn] = statementRead(useToday(), month);
  return useQuery({
    queryKey,
    queryFn,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}

export function useMonthsMerge(): Write {
  return useWrite(statements.mergeLaterMonths);
}

export function useStatementExport(month: string, onExported: () => void): Write<ExportRequest> {
  const currency = useCurrency();
  return useTableExport(
    async () => statementTable(...(await statements.withProducts(month)), currency),
    onExported,
  );
}
