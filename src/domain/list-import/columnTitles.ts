import deburr from "lodash/deburr";

/**
 * Patterns for the words of a column title, in lower case and without diacritics. `.*` admits the
 * compounds of German, Dutch and the Nordic languages.
 */
const WORD_PATTERNS = {
	/** Columns that are never mapped: prices, measures, positions, dates and references. */
	other: `price prices cost costs .*preis .*prijs .*pris prix precio prezzo preco cena hinta цена
		betrag montant importe importo eur usd gbp chf vat tax mwst discount rabatt currency
		weight .*gewicht poids peso waga vikt kg size length width height volume per pro je
		pos position posicion posizione line row zeile ligne linea riga regel lp index
		date datum fecha data time scanned year type typ symbology format session uom einheit
		lot batch charge bin shelf aisle location lagerplatz warehouse pallet palette carton box
		order po invoice customer kunde auftrag.* zip postal hs tariff country backorder.*`,
	quantity: `qty qnty quant quantity quantities count pcs pieces units .*menge .*anzahl anz stuck
		stueck stuckzahl stk quantite quantites qte cantidad cant unidades uds quantita qta pezzi
		quantidade qtd qtde aantal stuks antal antall maara kpl ilosc szt mnozstvi pocet mennyiseg
		cantitate kolicina adet miktar количество кол кількість ποσοτητα ποσότητα`,
	barcode: `barcode barcodes bar (ean|gtin|upc)(8|12|13|14|a|e|s|code|nr|nummer)? isbn(13)? sscc
		strichcode streepjescode barre barres barras kreskowy streckkod stregkode strekkode
		viivakoodi carovy vonalkod barkod штрихкод штрих`,
	description: `description descriptions desc descr name title .*bezeichnung .*beschreibung .*text
		designation libelle nom descripcion nombre descrizione nome descricao designacao
		.*omschrijving .*naam .*namn .*navn benamning beskrivning beskrivelse nimi kuvaus nazwa opis
		nazev popis megnevezes denumire наименование название описание назва περιγραφη περιγραφή`,
	code: `code codes (artikel|produkt|product|item)code codigo codice cod kod kode koodi serial
		serials serialnumber sn imei seriennummer seriennummern serienummer serie код κωδικος κωδικός`,
	articleNumber: `sku ref reference referencia riferimento mpn asin tracking артикул
		(art|artikel|material|teile|produkt|vare|item|part)(nr|no|nummer|number|id)`,
	article: `item items article articles art artikel product products produkt produit producto
		produto prodotto articulo articolo artigo part material asset model label towar товар`,
	number: "no nr num number numbers nummer numero numer n id",
	shipped: `expected shipped ship delivered packed soll.* geliefert.* liefer.* livree livre
		enviada entregada spedita geleverd`,
	ordered: "ordered bestell.* commandee pedida ordinata besteld",
	amount: "amount stock bestand",
	value: "value values wert valeur valor",
	note: "note notes comment comments remark remarks details bemerkung notiz",
	filler: "total of de du des di del la a at in on hand unit list s 8 12 13 14",
};

type WordKind = keyof typeof WORD_PATTERNS;

const WORD_MATCHERS = Object.entries(WORD_PATTERNS).map(([kind, patterns]) => ({
	kind: kind as WordKind,
	pattern: new RegExp(`^(${patterns.split(/\s+/).join("|")})$`),
}));

const MAX_TITLE_LENGTH = 60;

/**
 * What a title says about its column. Among columns with the same role, the highest `priority`
 * is mapped; priority 0 ("Qty per box", "Total") is a guess that needs confirmation.
 * An "article" column ("Item") holds codes, descriptions or positions.
 */
export type TitleMeaning = {
	role: "code" | "quantity" | "description" | "article" | "other";
	priority: number;
};

function splitWords(title: string): string[] {
	if (title.length > MAX_TITLE_LENGTH) return [];
	return deburr(title)
		.replace(/([a-z])([A-Z])/g, "$1 $2")
		.toLowerCase()
		.replace(/[#№]/g, " no ")
		.split(/[^a-z0-9\u0370-\u052f]+/)
		.filter((word) => word !== "");
}

function getWordKinds(word: string): WordKind[] {
	return WORD_MATCHERS.filter(({ pattern }) => pattern.test(word)).map(({ kind }) => kind);
}

/** Returns null if no word of `title` is known. */
export function getTitleMeaning(title: string): TitleMeaning | null {
	const words = splitWords(title);
	const kinds = new Set(words.flatMap(getWordKinds));
	if (kinds.has("quantity") && words.includes("order")) return { role: "quantity", priority: 2 };
	if (kinds.has("other")) {
		return { role: kinds.has("quantity") ? "quantity" : "other", priority: 0 };
	}
	if (kinds.has("barcode")) return { role: "code", priority: 5 };
	if (kinds.has("quantity")) {
		if (kinds.has("ordered")) return { role: "quantity", priority: 2 };
		return { role: "quantity", priority: kinds.has("shipped") ? 4 : 3 };
	}
	if (kinds.has("description")) return { role: "description", priority: 3 };
	if (kinds.has("code")) return { role: "code", priority: kinds.has("article") ? 3 : 4 };
	if (kinds.has("articleNumber") || (kinds.has("article") && kinds.has("number"))) {
		return words.includes("of") ? { role: "quantity", priority: 3 } : { role: "code", priority: 3 };
	}
	if (kinds.has("shipped")) return { role: "quantity", priority: 3 };
	if (kinds.has("ordered")) return { role: "quantity", priority: 2 };
	if (kinds.has("note")) return { role: "description", priority: 1 };
	if (kinds.has("article")) return { role: "article", priority: 2 };
	if (kinds.has("amount")) return { role: "quantity", priority: 1 };
	if (words.includes("total")) return { role: "quantity", priority: 0 };
	if (kinds.has("value") || kinds.has("number")) return { role: "code", priority: 1 };
	return null;
}

/** Stricter than getTitleMeaning: every word must be known, so "ITEM-7" and "Blue item" fail. */
export function isKnownTitle(text: string): boolean {
	// "SN-12" and "ITEM-A" are codes, although "EAN-13" and "UPC-A" are titles.
	if (/\d|[-_ ][a-z]$/i.test(text) && !/ean|gtin|upc|isbn/i.test(text)) return false;
	const words = splitWords(text);
	return words.every((word) => getWordKinds(word).length > 0) && getTitleMeaning(text) !== null;
}
