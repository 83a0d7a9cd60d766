package finance

import (
	"math"

	api "taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
)

// agingRange is the inclusive range of days past the due date that a bucket covers.
type agingRange struct {
	bucket           api.AgingBucket
	minDays, maxDays int32
}

var agingRanges = []agingRange{
	{api.AgingBucketNotDue, math.MinInt32, -1},
	{api.AgingBucketDays0To30, 0, 30},
	{api.AgingBucketDays31To60, 31, 60},
	{api.AgingBucketDays61To90, 61, 90},
	{api.AgingBucketOver90Days, 91, math.MaxInt32},
}

// computeAging returns one total per bucket, in the order of agingRanges.
func computeAging(balances []db.SumOpenAmountsByAgeRow) []api.AgingTotal {
	totals := make([]api.AgingTotal, len(agingRanges))
	for index, days := range agingRanges {
		total := api.AgingTotal{Bucket: days.bucket}
		for _, balance := range balances {
			if balance.DaysPastDue >= days.minDays && balance.DaysPastDue <= days.maxDays {
				total.Amount = total.Amount.Add(balance.OpenAmount)
				total.InvoiceCount += int(balance.InvoiceCount)
			}
		}
		totals[index] = total
	}
	return totals
}
