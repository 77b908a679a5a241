// Word lists in the syntax of `createWordSource`, in many languages.

/** Before what is left in an account. */
export const BALANCE_WORDS = `
  balance* bal avl avbl avail available remaining left limit* lmt outstanding
  remain remains funds reste bleib* verbleib* quedan restam resta осталось
  saldo* solde sold kontostand guthaben verfügbar* disponib* disponív* plafond
  límite cupo restant* tilgængelig* käytettävissä dostępn* środki zůstat*
  zostat* egyenleg* raspoloziv* stanje bakiye* kalan salio baki sisa sd số_dư
  υπόλοιπο διαθέσιμο баланс* остат* доступн* залиш* наличност лимит* ліміт*
  ostatok dostupno balans رصيد المتاح المتبقي مانده موجودی יתר शेष बैलेंस
  ব্যালেন্স คงเหลือ 余额 餘額 额度 額度 残高 可能額 잔액 누적 한도`;

/** Before a sum that comes with the payment, or that the payment is compared to. */
export const SECONDARY_WORDS = `
  fee fees transaction_cost service_charge charges commission tax vat gst tip
  subtotal shipping delivery cashback cash_back earn earned reward* bonus save
  saved discount coupon threshold over above exceed* more_than greater_than
  allowance cap goal voucher round-up roundup usual instead_of
  budget minimum min rate so_far this_month this_week to_date
  gebühr* rabatt spar sparen ersparnis versand* frais remise économi* livraison
  comisión comissão taxa tarifa ahorr* descuento desconto economize envío frete
  commissione sconto risparmi* korting avgift gebyr prowizj* opłata poplatek
  komisyon biaya phí комисси* комісі* кешбэк кэшбэк кешбек бонус* скидк*
  экономия رسوم عمولة עמלה ค่าธรรมเนียม 手续费 手續費 优惠 手数料 수수료 적립`;

/** Directly after a balance or a secondary sum. */
export const TRAILING_WORDS = `
  allowance cap goal voucher each credit_limit spending_limit daily kaldı
  left remaining remain remains available balance limit alert threshold budget fee fees
  cashback cash_back back reward* bonus off discount saved savings tip tax
  shipping delivery today so_far this_month this_week or_more minimum übrig
  verfügbar rabatt gebühr* versand* gespart restant* disponible* frais
  descuento desconto réduction sconto korting kvar кешбэк кэшбэк`;

/** Directly before a price that no longer applies. */
export const FORMER_PRICE_WORDS = `
  was rrp msrp srp list list_price regular regular_price reg original originally
  original_price old_price retail retail_price compare_at previously instead_of
  uvp statt vorher bisher avant au_lieu_de ancien_prix antes era anziché van
  adviesprijs før ord.pris старая_цена 原价 原價 定価 通常価格 정가`;

/** Directly before the price that applies. */
export const CURRENT_PRICE_WORDS = `
  now sale only just jetzt nur maintenant ahora agora por ora nu voor teraz`;

/** Directly before what is left in an account. */
export const POSSESSION_WORDS = `
  have has holds hast haben avez tienes tiene tem hai hebt har masz`;

/** Beside what was paid or received. */
export const PAYMENT_WORDS = `
  paid pay payment spent spend purchase* charge charged debit* credited sent
  received transfer* withdraw* deposit* refund* deducted took cost costs amount
  amt total totals txn transaction price billed paying added went used bought taken
  after following nach après tras após dopo efter после
  zahlung kartenzahlung bezahlt betrag umsatz lastschrift gutschrift abgebucht
  belastet preis paiement payé achat montant virement reçu prix
  compra pago pagaste pagamento pagou cobr* retiro importe monto valor débito
  recebeu precio preço prezzo importo betaald bedrag prijs
  betal* köp kortköp køb kjøp pris płatność kwota cena platba vásárlás harcama
  tutar* покупк* оплат* списан* зачислен* перевод* сумм* цена شراء مبلغ خصم
  بقيمة برداشت واریز חיוב 消费 消費 支付 支出 收入 金额 金額 支払 售价 승인 결제 입금 출금`;

/** Directly after what was paid, before the other party. */
export const COUNTERPARTY_WORDS = 'at to from bei an chez presso hos bij en em';

/** Directly before the number of a card, an account or a document, or a one-time code. */
export const IDENTIFIER_WORDS = `
  card acct account acc a/c ac ending ends ending_with ref refno reference order
  invoice receipt id tid trxid utr rrn no nr number call tel sms sku visa
  otp pin code código codice kod код 验证码 인증번호
  mastercard checking savings karte konto endziffer carte compte tarjeta cuenta
  terminada cartão final conta carta kaart kort karta kartą kartou kartica
  cardul карт* счет* счёт* κάρτα بطاقة حساب כרטיס 尾号 尾號 末四碼 账户 口座`;

/** Directly after a count or a measure. */
export const UNIT_WORDS = `
  x × pcs pc pack items item guests left stars reviews points pts miles day
  days week weeks month months year years hours mins min minutes g gr kg mg ml
  cl l oz lb lbs mm cm m km gb mb tb w st stk stück tage monate punkte jours
  mois días meses cuotas vezes шт дней балл* бонус* 个 個 件 枚 点 ポイント 개`;
