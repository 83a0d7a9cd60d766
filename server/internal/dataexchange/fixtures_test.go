package dataexchange_test

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/dataexchange"
	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/platform/optional"
)

var plantFiles = map[dataexchangeapi.ImportType]string{
	"partners": "name,kind,terms_days\n\"Bolt, Nut & Co\",supplier,14\nRiver Cycles,customer,30\n",
	"items": "sku,name,type,unit,lead_time_days,cost,price,supplier\n" +
		"CART,Hand cart,finished,ea,2,80,120,\nWHEEL,=Wheel,raw,ea,7,12.5,0,\"Bolt, Nut & Co\"\nPAINT,Paint,raw,kg,3,4.125,0,\n",
	"work_centres":      "name,capacity_min_per_day,hourly_rate\nAssembly,480,30\n",
	"bom_lines":         "parent_sku,component_sku,qty_per,scrap_pct\nCART,WHEEL,2,0\nCART,PAINT,1.125,5\n",
	"bom_operations":    "parent_sku,seq,work_centre,minutes_per_unit\nCART,10,Assembly,12\n",
	"opening_stock":     "sku,location,lot,qty\nWHEEL,Rack 1,007,4\nPAINT,,,2.5\n",
	"sales_order_lines": "order_ref,customer,promised_in_days,sku,qty,price\nR-1,River Cycles,12,CART,5,110\nR-1,River Cycles,12,WHEEL,1,20\n",
}

type importer struct {
	*apptest.Company
	t *testing.T
}

func newImporter(t *testing.T) importer { return importer{apptest.NewCompany(t), t} }

// newLoadedImporter has imported plantFiles.
func newLoadedImporter(t *testing.T) importer {
	loaded := newImporter(t)
	for _, importType := range dataexchange.ImportOrder {
		loaded.importFile(string(importType), plantFiles[importType])
	}
	return loaded
}

// postFile takes the import type, followed by any further query parameters.
func postFile(t *testing.T, client *apptest.Client, query, content string, columnMapping ...string) *apptest.Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(t, writer.WriteField("file", content))
	require.NoError(t, writer.WriteField("column_mapping", strings.Join(columnMapping, "")))
	require.NoError(t, writer.Close())
	return client.Send(http.MethodPost, "/imports?type="+query, writer.FormDataContentType(), body.Bytes())
}

func (i importer) importFile(query, content string, columnMapping ...string) dataexchangeapi.ImportReport {
	i.t.Helper()
	return apptest.Decode[dataexchangeapi.ImportReport](postFile(i.t, i.Client, query, content, columnMapping...))
}

// listErrors returns "<row> <field> <code>" for each error of a dry run.
func (i importer) listErrors(query, content string) (descriptions []string) {
	for _, rowError := range i.importFile(query+"&dry_run=true", content).Errors {
		descriptions = append(descriptions, fmt.Sprintf("%d %s %s", optional.Get(rowError.Row), optional.Get(rowError.Field), rowError.Code))
	}
	return descriptions
}

func (i importer) exportFile(importType string) string {
	response := i.Get("/exports?type=" + importType)
	response.RequireSuccess()
	return string(response.Body)
}

// exportRows returns the lines below the header.
func (i importer) exportRows(importType string) []string {
	return strings.Split(strings.TrimSpace(i.exportFile(importType)), "\r\n")[1:]
}
