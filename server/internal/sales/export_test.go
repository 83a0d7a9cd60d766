package sales

// The text of a rendered PDF is compressed glyph ids, so the tests read the content before it is rendered.
var (
	BuildQuoteDocument    = buildQuoteDocument
	BuildOrderDocument    = buildOrderDocument
	BuildShipmentDocument = buildShipmentDocument
)
