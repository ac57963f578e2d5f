export interface Currency {
  currencySymbol: string;
  decimals: number;
}

export interface Settings extends Currency {
  lastExportAt: string | null;
}
