package quality

import (
	"slices"

	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/quality/qualityapi"
)

// encodeTraceCSV writes one row per step. A step's date is the date at its site; a lot's own row has neither.
func encodeTraceCSV(trace qualityapi.LotTrace, actor *access.Actor) []byte {
	file := csvexport.NewFile([]string{"direction", "depth", "step", "date", "site", "record", "order", "partner", "sku", "item", "lot", "qty", "unit"})
	for index, step := range slices.Concat(trace.Backward, trace.Forward) {
		direction := "forward"
		if index < len(trace.Backward) {
			direction = "backward"
		}
		date := ""
		siteIndex := slices.IndexFunc(actor.Sites, func(site access.Site) bool { return site.Name == optional.Get(step.SiteName) })
		if step.At != nil && siteIndex >= 0 {
			date = actor.Sites[siteIndex].GetDate(*step.At).String()
		}
		file.AddRow(
			csvexport.Text(direction), csvexport.Number(decimal.NewFromInt32(step.Depth)), csvexport.Text(string(step.Kind)),
			csvexport.Text(date), csvexport.Text(optional.Get(step.SiteName)), csvexport.Text(optional.Get(step.Record).Label),
			csvexport.Text(optional.Get(step.OrderNumber)), csvexport.Text(optional.Get(step.PartnerName)),
			csvexport.Text(step.Sku), csvexport.Text(step.ItemName), csvexport.Text(step.Lot), csvexport.Number(step.Qty), csvexport.Text(step.Unit),
		)
	}
	return file.GetBytes()
}
